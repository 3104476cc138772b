export interface DateTimePickerProps {
  /** The screen-reader name. */
  label: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** Android's time dialog ignores both limits, so a form validates the value too. */
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}
