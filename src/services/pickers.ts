import type { ComponentType } from 'react';

interface PickerProps {
  isOpen: boolean;
  title: string;
  /** Called after a selection too. */
  onClose: () => void;
}

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps extends PickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  onSelect: (date: string) => void;
}

export interface OptionPickerProps<Value extends string> extends PickerProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;

export type OptionPickerComponent = <Value extends string>(
  props: OptionPickerProps<Value>,
) => React.ReactNode;
