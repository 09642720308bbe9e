export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD once the entry is complete. */
  value: string;
  onChangeText: (value: string) => void;
}
