import Paragraph from "./Paragraph.jsx";
import Sheet from "./Sheet.jsx";

export default function ConfirmDialog({
  title,
  message,
  label,
  kind = "danger",
  onConfirm,
  onClose,
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      action={{ label, kind, onPress: handleConfirm }}
      onClose={onClose}
    >
      <Paragraph>{message}</Paragraph>
    </Sheet>
  );
}
