type TypedAmount = { cents: number } | { problem: 'required' | 'bad_amount' | 'unclear_amount' };

const CURRENCY = '(?:[a-z]{0,2}[$€£¥][a-z]{0,2}|[a-z]{3})';
const CURRENCY_AT_EITHER_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'i');
const WHOLE = /^\d*$|^[1-9]\d{0,2}([.,'’])\d{3}(?:\1\d{3})*$/;

/** Reads money as people type it: "10", "10,50", "$10", "1.000,50 €". */
export function readTypedAmount(typed: string): TypedAmount {
  if (!typed.trim()) return { problem: 'required' };
  const figure = typed.replace(/[\s\u200E\u200F]/g, '').replace(CURRENCY_AT_EITHER_END, '');
  // A thousand to some, one with a spare zero to others.
  if (/^\d{1,3}[.,]\d{3}$/.test(figure)) return { problem: 'unclear_amount' };
  const [, whole = figure, mark, fraction = ''] = /^(.*)([.,])(\d{0,2})$/.exec(figure) ?? [];
  const isReadable = /\d/.test(figure) && WHOLE.test(whole) && !(mark && whole.includes(mark));
  if (!isReadable) return { problem: 'bad_amount' };
  return { cents: Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) };
}
