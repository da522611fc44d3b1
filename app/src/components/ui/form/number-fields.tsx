import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { formatPrice, readDollars } from "@peer-rental/core/money";

import type { Bound } from "./bound";
import { FilledInput, type FilledInputProps } from "./text-field";

interface Notation {
  read(text: string): { value: number | null; problem?: never } | { value?: never; problem: string };
  write(value: number): string;
}

type NumberFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & FilledInputProps;

/** A number, null for a blank, or the text itself while it can't be read, which no schema accepts. */
type TypedNumber = number | string | null;

interface NumberInputProps extends Omit<FilledInputProps, "value" | "onChange"> {
  value: TypedNumber | undefined;
  onChange: (value: TypedNumber) => void;
}

function NotatedInput({ notation, value, onChange, problem, ...input }: NumberInputProps & { notation: Notation }) {
  const [typed, setTyped] = useState("");

  const toValue = (text: string) => {
    const reading = notation.read(text);
    return reading.problem === undefined ? reading.value : text;
  };
  // What was typed stands until something else changes the value.
  const text = toValue(typed) === value ? typed : typeof value === "number" ? notation.write(value) : (value ?? "");

  return (
    <FilledInput
      inputMode="decimal"
      {...input}
      // Many people type the dollar sign themselves.
      prefix={input.prefix && text.includes(input.prefix) ? undefined : input.prefix}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(toValue(next));
      }}
      problem={problem && (notation.read(text).problem ?? problem)}
    />
  );
}

function NotatedField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: NumberFieldProps<Values, Output> & { notation: Notation }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return <NotatedInput {...input} {...{ ref, value, onChange, onBlur }} problem={fieldState.error?.message} />;
}

const DOLLARS: Notation = {
  read(text) {
    const amount = readDollars(text);
    return amount.problem === undefined ? { value: amount.cents } : amount;
  },
  write: (cents) => formatPrice(cents).replace("$", ""),
};

const PLAIN: Notation = {
  read(text) {
    if (text.trim() === "") return { value: null };
    return /^\s*\d*\.?\d+\.?\s*$/.test(text) ? { value: parseFloat(text) } : { problem: "Enter a number, like 12." };
  },
  write: String,
};

const PERCENT: Notation = { ...PLAIN, read: (text) => PLAIN.read(text.replace(/%\s*$/, "")) };

/** Typed in dollars, held in cents. */
export const MoneyField = <Values extends FieldValues, Output>(props: NumberFieldProps<Values, Output>) => (
  <NotatedField prefix="$" {...props} notation={DOLLARS} />
);

export const MoneyInput = (props: NumberInputProps) => <NotatedInput prefix="$" {...props} notation={DOLLARS} />;

export const NumberField = <Values extends FieldValues, Output>(props: NumberFieldProps<Values, Output>) => (
  <NotatedField {...props} notation={PLAIN} />
);

export const PercentField = <Values extends FieldValues, Output>(props: NumberFieldProps<Values, Output>) => (
  <NotatedField {...props} notation={PERCENT} />
);
