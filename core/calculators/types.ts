import type { Figure, MeasurementSystem } from '../construction';
import type { Unit } from '../types';
import type { Diagram } from './diagram/types';

export interface ToolContext {
  /** The unit of every text in a result. */
  unit: Unit;
  /** Selects the allowances and the rounding step, as it does in the plan generator. */
  system: MeasurementSystem;
}

type NumberKey<Input> = string &
  { [Key in keyof Input]: Input[Key] extends number ? Key : never }[keyof Input];

export interface LengthLimits {
  min: Figure;
  max: Figure;
}

interface FieldText {
  label: string;
  hint?: string;
}

export interface LengthFieldDef<Input> extends FieldText {
  kind: 'length';
  key: NumberKey<Input>;
  limits: LengthLimits;
}

interface CountFieldDef<Input> extends FieldText {
  kind: 'count';
  key: NumberKey<Input>;
  min: number;
  max: number;
}

/** Choosing an option writes its `values`. It shows as selected while the input holds them all. */
export interface ChoiceFieldDef<Input> extends FieldText {
  kind: 'choice';
  options: { label: string; values: Partial<Input> }[];
}

export type FieldDef<Input> = LengthFieldDef<Input> | CountFieldDef<Input> | ChoiceFieldDef<Input>;

export interface FormSection<Input> {
  title?: string;
  fields: FieldDef<Input>[];
}

export interface ResultRow {
  label: string;
  value: string;
}

export interface ToolAdvice {
  tone: 'accent' | 'success' | 'warning';
  title: string;
  message: string;
}

export interface ToolResult {
  ok: true;
  /** The headline figures, without their unit. */
  stats: ResultRow[];
  diagram: Diagram;
  detailDiagram?: Diagram;
  advice?: ToolAdvice;
  tables: { title: string; rows: ResultRow[] }[];
}

export interface ToolError {
  ok: false;
  /** The field to correct. */
  fieldKey: string;
  message: string;
}

export interface Calculator<Input> {
  getDefaultInput: (system: MeasurementSystem) => Input;
  /** The figures of the maker's own hardware. Once edited, they apply to every part. */
  hardwareKeys?: readonly (keyof Input)[];
  getForm: (input: Input, context: ToolContext) => FormSection<Input>[];
  /** Each length in the form must be within its limits; `runCalculator` checks that first. */
  calculateResult: (input: Input, context: ToolContext) => ToolResult | ToolError;
}
