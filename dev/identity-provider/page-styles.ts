export const FONT_MODULES_BY_PATH = new Map([
  ['/fonts/regular.ttf', '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'],
  ['/fonts/bold.ttf', '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'],
]);

export const PAGE_STYLES = `
@font-face { font-family: Inter; font-display: swap; src: url(/fonts/regular.ttf); }
@font-face { font-family: Inter; font-display: swap; font-weight: 700; src: url(/fonts/bold.ttf); }
:root {
  color-scheme: light dark;
  --card: #fff; --text: #1f2937; --secondary: #5b6472; --border: #e2e8f0;
  --courier: #0a6e42; --courier-fill: #e4f4ec; --supervisor: #0b5ed7; --supervisor-fill: #e8f1ff;
  --none: #92400e; --none-fill: #fff6e5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --card: #1e1e1e; --text: #e0e0e0; --secondary: #b0b0b0; --border: #333;
    --courier: #3dd68c; --courier-fill: #1a2e24; --supervisor: #4dabf7; --supervisor-fill: #1a2838;
    --none: #fbbf24; --none-fill: #2a2212;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 16px;
  background: linear-gradient(#071626, #0f2f52 45%, #0b1f3a);
  color: var(--text); font: 14px/1.4 Inter, system-ui, sans-serif;
}
main { width: 100%; max-width: 420px; padding: 24px 20px 20px; border-radius: 20px; background: var(--card); }
header { display: flex; gap: 14px; align-items: center; }
header svg { flex: none; padding: 12px; border-radius: 14px; background: #0b1f3a; color: #5eead4; }
h1 { font-size: 20px; letter-spacing: -0.02em; }
h2 { margin: 20px 0 8px; font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; }
h2, p, small { color: var(--secondary); }
main > p { margin-top: 18px; }
.notice { font-size: 12px; text-align: center; }
.courier { --accent: var(--courier); --fill: var(--courier-fill); }
.supervisor { --accent: var(--supervisor); --fill: var(--supervisor-fill); }
.none { --accent: var(--none); --fill: var(--none-fill); }
form { overflow: hidden; border: 1px solid var(--border); border-radius: 14px; }
button {
  display: flex; gap: 12px; align-items: center; width: 100%; min-height: 56px; padding: 8px 16px 8px 12px;
  border: 0; background: none; color: inherit; font: inherit; text-align: left; cursor: pointer;
}
button + button { border-top: 1px solid var(--border); }
button:hover, button:active { background: var(--fill); }
button:focus-visible { outline: 2px solid var(--accent); outline-offset: -3px; border-radius: 14px; }
button::after {
  content: ''; flex: none; width: 8px; height: 8px; margin-left: auto; rotate: 45deg;
  border: solid var(--secondary); border-width: 2px 2px 0 0;
}
.initials {
  display: grid; flex: none; place-items: center; width: 38px; height: 38px; border-radius: 50%;
  background: var(--fill); color: var(--accent); font-weight: 700;
}
strong, small { display: block; overflow-wrap: anywhere; }
strong { font-size: 15px; }
small { font-size: 13px; }
`;
