import { z } from 'zod';

export const CODE_LENGTH = 6;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Returns the address as the backend stores it, or null if `text` is none. */
export function parseEmail(text) {
  return emailSchema.safeParse(text).data ?? null;
}

/** Returns the digits of a typed or pasted code, such as "123 456" or a sentence of the mail that holds it. */
export function extractCode(text) {
  const asciiText = text.normalize('NFKC');
  const wholeCode = asciiText.match(/\b\d{3}[\s-]?\d{3}\b/)?.[0];
  return (wholeCode ?? asciiText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the code after an edit made the field's text `text`. A pasted code, or a seventh digit, starts over. */
export function applyCodeEdit(previousCode, text) {
  const appendedCode = text.startsWith(previousCode) ? extractCode(text.slice(previousCode.length)) : '';
  const isReplacement =
    appendedCode.length === CODE_LENGTH || (appendedCode && previousCode.length === CODE_LENGTH);
  return isReplacement ? appendedCode : extractCode(text);
}

/** Returns a typed or pasted invitation code as "ABCDE-23456", or null if `text` holds none. */
export function parseInviteCode(text) {
  const bareCode = text.replace(/[\s-]/g, '').match(/^([a-z\d]{5})([a-z\d]{5})$/i);
  const match = bareCode ?? text.match(/\b([A-Z\d]{5})-([A-Z\d]{5})\b/);
  return match && `${match[1]}-${match[2]}`.toUpperCase();
}
