export { DescribedFields, type FieldDescription } from "./DescribedFields";
export { RecordEditor, type EditorDescription } from "./RecordEditor";
export { RecordsPage } from "./RecordsPage";
