import { Html } from './html';

const WEIGHTS = { 200: 'ExtraLight', 400: 'Regular', 500: 'Medium' };

/** The app's look, from `app/src/constants/theme.ts`. */
const RULES = `
* { box-sizing: border-box; margin: 0; }
body { background: #F8F9FA; color: #000; font: 400 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
main { max-width: 520px; margin: 0 auto; padding: 8px 16px 48px; display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
main.wide { max-width: 720px; }
h1 { font-size: 30px; line-height: 38px; font-weight: 200; letter-spacing: -1.5px; }
h2 { font-size: 20px; font-weight: 400; letter-spacing: -0.5px; margin-top: 16px; }
h3, strong, label { font-size: inherit; font-weight: 500; }
a { color: inherit; text-decoration: none; }
a:active, button:active { opacity: 0.6; }
:focus-visible { outline: 2px solid #007AFF; outline-offset: 2px; }
.back { display: flex; align-items: center; gap: 10px; min-height: 44px; justify-self: start; }
.back::before, .link::after { content: ''; flex: none; width: 9px; height: 9px; border: solid; border-width: 0 0 1.5px 1.5px; transform: rotate(45deg); margin-left: 3px; }
.link::after { transform: rotate(225deg); color: #666; align-self: center; margin: 0 3px 0 0; }
.card { background: #FFF; border: 1px solid #E1E5E9; border-radius: 16px; padding: 16px; box-shadow: 0 2px 8px rgba(0, 0, 0, 0.04); display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.card.chosen { border-color: #000; }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
.row > :first-child { flex: 1; min-width: 0; }
.link { min-height: 44px; align-items: center; }
.link + .link, .total { border-top: 1px solid #E1E5E9; padding-top: 12px; }
.amount { flex: none; text-align: right; font-variant-numeric: tabular-nums; }
.total { font-weight: 500; }
.total .amount, .name { font-size: 20px; }
.detail { display: block; color: #666; font-size: 14px; line-height: 20px; font-weight: 400; }
.typed { white-space: pre-line; }
.parties { display: grid; grid-template-columns: repeat(auto-fit, minmax(200px, 1fr)); gap: 16px; }
.tag { flex: none; display: inline-block; border-radius: 999px; padding: 2px 10px; font-size: 13px; font-weight: 500; }
.notice { border-radius: 16px; padding: 12px 16px; }
.neutral { background: #F0F0F0; color: #555; }
.accent { background: #EAF3FF; color: #0060C9; }
.green { background: #E9F9EE; color: #1B7333; }
.amber { background: #FFF4E3; color: #8F5200; }
.button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 48px; padding: 10px 16px; border: 1px solid #E1E5E9; border-radius: 14px; background: #FFF; color: #000; font: inherit; font-weight: 500; text-align: center; cursor: pointer; }
.button.main { background: #000; border-color: #000; color: #FFF; }
.button.plain { background: none; border-color: transparent; }
.red, .button.red { background: #FFF0EF; color: #C4231A; border-color: #FFD6D3; }
input, textarea { display: block; width: 100%; min-height: 48px; margin-top: 4px; padding: 11px 14px; border: 1px solid #8E8E93; border-radius: 12px; font: inherit; font-weight: 400; resize: vertical; }
.error { color: #C4231A; margin-top: 4px; }
@media print {
  body { background: #FFF; }
  .back, .button { display: none; }
  .card { border: 0; box-shadow: none; padding: 12px 0; break-inside: avoid; }
}`;

export function stylesheet(basePath: string): Html {
  const fonts = Object.entries(WEIGHTS).map(
    ([weight, name]) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url("${basePath}/app/fonts/Inter_${weight}${name}.ttf"); }`,
  );
  return new Html(`<style>${fonts.join('\n')}${RULES}</style>`);
}
