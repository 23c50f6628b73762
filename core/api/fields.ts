import * as v from 'valibot';

export const Id = v.pipe(v.string('Give an id.'), v.regex(/^[\w-]{1,64}$/, 'That is not an id.'));

/** A moment in UTC, as `Date.toISOString` writes it. Such texts sort in time order. */
export const Instant = v.string();
export type Instant = string;

export const Nothing = v.object({});

const hasNoControls = (text: string): boolean => !/[^\P{Cc}\n\r\t]/u.test(text);

/** Free text that may be empty and may span lines. */
export const text = (label: string, maxLength: number) =>
  v.pipe(
    v.string(`${label} must be text.`),
    v.trim(),
    v.maxLength(maxLength, `${label} can have at most ${maxLength} characters.`),
    v.check(hasNoControls, `${label} holds a character that we can't store.`),
  );

export const requiredText = (label: string, maxLength: number) =>
  v.pipe(text(label, maxLength), v.nonEmpty(`${label} is required.`));

export const singleLine = (label: string, maxLength: number) =>
  v.pipe(
    text(label, maxLength),
    v.transform((value) => value.replace(/\s+/g, ' ')),
  );

export const requiredLine = (label: string, maxLength: number) =>
  v.pipe(singleLine(label, maxLength), v.nonEmpty(`${label} is required.`));

export const wholeNumber = (label: string, min: number, max: number) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
};

/** `cursor` is the `next` of the page before. */
export const PageQuery = v.object({ cursor: v.optional(text('The cursor', 200)) });
export const NextPage = v.nullable(v.string());
