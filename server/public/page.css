/* The colour variables come from src/domain/palette.ts. */
@font-face {
  font-family: Barlow;
  src: url('text.ttf');
  font-weight: 400 600;
  font-display: swap;
}
@font-face {
  font-family: 'Barlow Condensed';
  src: url('display.ttf');
  font-weight: 700;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.35 Barlow,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-bottom: 16px;
}
header img {
  border-radius: 9px;
}
header a {
  margin-left: auto;
  padding: 12px 0;
  color: inherit;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.brand,
h1,
h2,
dd {
  font-family: 'Barlow Condensed', system-ui, sans-serif;
  font-weight: 700;
}
.brand,
dd {
  font-size: 26px;
}
h1 {
  font-size: 34px;
  line-height: 1.15;
}
h2 {
  font-size: 22px;
}
small {
  display: block;
  font:
    14px Barlow,
    system-ui,
    sans-serif;
}
hgroup p,
.caution,
.card dt,
.card small {
  color: var(--textMuted);
  font-size: 14px;
}

.jetting {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 12px 20px;
  padding: 20px;
  border-radius: 24px;
  background: var(--accent);
  color: var(--onAccent);
  overflow-wrap: normal;
}
.jetting dl {
  display: flex;
  justify-content: space-between;
}
.jetting dt {
  font-size: 13px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.jetting p {
  grid-column: 1 / -1;
  padding-top: 12px;
  border-top: 1px solid rgb(0 0 0 / 18%);
}
.main-jet {
  display: grid;
  align-content: space-between;
}
.main-jet dd {
  font-size: clamp(72px, 60vw - 116px, 180px);
  font-variant-numeric: tabular-nums;
  line-height: 1;
}
.clip {
  text-align: right;
}
.clip dd {
  font-size: clamp(60px, 18vw, 104px);
  line-height: 1.1;
}
.needle {
  height: clamp(124px, 38vw, 198px);
  fill: currentColor;
  text-anchor: middle;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.card dl {
  gap: 12px;
  margin-top: 8px;
}
.parts dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
}
.conditions dl {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
}
.icing {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--icingSurface);
  color: var(--icing);
}
.button {
  padding: 15px;
  border-radius: 14px;
  background: var(--text);
  color: var(--background);
  font-size: 17px;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.caution {
  text-align: center;
  text-wrap: balance;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 340px;
  margin: 12vh auto 0;
  text-align: center;
}
.message p,
.illustration {
  color: var(--textMuted);
}
.illustration {
  margin-bottom: 12px;
  padding: 16px 52px;
  border: 2px dashed;
  border-radius: 24px;
  rotate: -4deg;
}
.illustration .needle {
  display: block;
  height: 100px;
}
