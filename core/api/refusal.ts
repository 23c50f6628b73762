import * as v from 'valibot';

export const RefusalBody = v.looseObject({
  code: v.string(),
  message: v.string(),
  /** Messages by the dotted path of the field that caused them. */
  fields: v.optional(v.record(v.string(), v.string())),
});
export type RefusalBody = v.InferOutput<typeof RefusalBody>;

/** An expected "no". Its message is fit to show to the person who asked. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.name = 'Refusal';
    this.status = status;
    this.body = body;
  }

  get code(): string {
    return this.body.code;
  }
}

export const notFound = (thing: string): Refusal =>
  new Refusal(404, { code: 'not_found', message: `We couldn't find that ${thing}.` });

export const forbidden = (code: string, message: string): Refusal => new Refusal(403, { code, message });

/** The request is well formed, but the present state does not allow it. */
export const conflict = (code: string, message: string, details: object = {}): Refusal =>
  new Refusal(409, { ...details, code, message });

export const invalid = (code: string, message: string, details: object = {}): Refusal =>
  new Refusal(400, { ...details, code, message });

export const invalidField = (field: string, message: string, code = 'invalid_input'): Refusal =>
  invalid(code, message, { fields: { [field]: message } });
