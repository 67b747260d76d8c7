import Field from "./Field.jsx";

export default function NumberField(props) {
  return <Field inputMode="decimal" selectTextOnFocus {...props} />;
}
