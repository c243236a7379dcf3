import { createHash } from 'node:crypto';

/** The colours and shapes of the app's theme. */
export const PAY_PAGE_STYLE = `
* { box-sizing: border-box; margin: 0; }
body { min-height: 100vh; padding: 24px 16px; color: #1f2937; font: 1rem/1.4 -apple-system, Roboto, system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
  background: linear-gradient(165deg, #fff, #fff5f8 30%, #ffe5ec 60%, #e8f4ff); }
main { display: grid; gap: 16px; max-width: 420px; margin: auto; }
svg { margin: auto; }
h1 { font-size: 1.25rem; }
h2 { font-size: 1.125rem; }
a { color: #b83269; font-weight: 600; text-decoration: none; }
a:active { opacity: 0.7; }
nav { display: flex; flex-wrap: wrap; justify-content: center; }
nav a, .phone { padding: 11px 12px; border-radius: 22px; }
nav a[aria-current] { background: #fff; color: #1f2937; }
.card { display: grid; gap: 8px; padding: 24px 16px; border-radius: 16px; background: #fff; box-shadow: 0 2px 4px #1f29371a; }
.amount { font-size: 1.75rem; font-weight: 700; }
.muted { color: #4b5563; font-size: 0.875rem; }
.status { margin-top: 8px; padding: 12px; border-radius: 12px; background: #f3f4f6; color: #4b5563; }
.pending, .held { background: #eef4ff; color: #3a56b8; }
.paid { background: #e1f5ee; color: #047857; font-weight: 600; }
.failed { background: #fde8e8; color: #b91c1c; }
.button { padding: 16px; border-radius: 12px; background: linear-gradient(90deg, #cc3a78, #b83269); box-shadow: 0 6px 14px #e8638b59; color: #fff; font-size: 1.0625rem; }
`;

export const PAY_PAGE_STYLE_HASH = `sha256-${createHash('sha256').update(PAY_PAGE_STYLE).digest('base64')}`;
