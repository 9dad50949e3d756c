// Contact lists add Unicode dashes and invisible direction marks to a copied number.
const SEPARATOR_PATTERN = /[\s().\-\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PATTERN = /^(?:\+233|00233|233)?0?([259]\d{8})$/;

/** Returns `text` as +233 and 9 digits, or null unless it is a Ghana mobile number. */
export function normalizePhone(text: string): string | null {
  const match = PHONE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''));
  return match && `+233${match[1]}`;
}

/** Formats `+233244123456` as `+233 24 412 3456`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+233)(\d{2})(\d{3})(\d{4})$/, '$1 $2 $3 $4');
}
