export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** One line that explains the option. */
  description?: string;
}

/** Props of a controlled single choice. */
export interface ChoiceProps<Value> {
  /** Names the group of options. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
