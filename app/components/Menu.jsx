import ChoiceDialog from "./ChoiceDialog.jsx";

// Items are the props of a Row, with an `onPress` each.
export default function Menu({ title, items, onClose }) {
  const options = items.map(({ onPress, ...row }, value) => ({
    ...row,
    value,
  }));
  return (
    <ChoiceDialog
      title={title}
      options={options}
      onChoose={(index) => items[index].onPress()}
      onClose={onClose}
    />
  );
}
