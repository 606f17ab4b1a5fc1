export { Avatar, toneOfName } from "./Avatar";
export { Button, IconButton, type ButtonProps } from "./Button";
export { Card, Row, RowGroup, Section } from "./Card";
export { Chip, FilterChips, Segments } from "./Chips";
export {
  EmailField,
  MultiPickerField,
  NumberField,
  PasswordField,
  PickerField,
  SwitchField,
  TextField,
  useBoundField,
  withPlainDigits,
} from "./fields";
export { Form, SubmitButton, UnsavedGuard } from "./Form";
export { Icon, IconTile, type IconName } from "./Icon";
export { FieldFrame, Input, InputBox, SearchBox } from "./Input";
export { ListRow, SwitchRow } from "./ListRow";
export { confirm, toast, toastError } from "./overlay-state";
export { canTakePhoto, photoFormData, pickPhoto, type Photo } from "./photo";
export { Picker, type Option } from "./Picker";
export { Badge, Pill, type PillProps } from "./Pill";
export { ProgressBar } from "./ProgressBar";
export { List, QueryList, QueryView } from "./Query";
export { FixedScreen, Screen, useBottomInset, useColumnStyle } from "./Screen";
export { Select } from "./Select";
export { ServerImage } from "./ServerImage";
export { Sheet } from "./Sheet";
export { EmptyState, ErrorState, LoadingState, Notice } from "./States";
export { Text } from "./Text";
export { Touchable } from "./Touchable";
export { deviceTimeZone, TimeZoneField } from "./TimeZoneField";
