import Row from "./Row.jsx";
import Segmented from "./Segmented.jsx";

export default function SegmentedRow({ options, value, onChange, ...row }) {
  return (
    <Row {...row}>
      <Segmented
        name={row.name ?? row.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}
