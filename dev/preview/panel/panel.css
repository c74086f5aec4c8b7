body {
  margin: 0;
  background: #dde3ee;
  color: #202124;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}
main {
  display: flex;
  justify-content: center;
  gap: 24px;
  box-sizing: border-box;
  height: 100vh;
  padding: 20px;
}
figure {
  position: relative;
  margin: 0;
}
iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 84px);
  border: 8px solid #0f172a;
  border-radius: 32px;
  background: #f8fafd;
}
figcaption {
  padding-top: 6px;
  color: #4a4f55;
  text-align: center;
  text-transform: capitalize;
}
.notification {
  position: absolute;
  top: 18px;
  right: 18px;
  left: 18px;
  display: flex;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 6px 24px rgb(15 23 42 / 35%);
}
.notification button {
  padding: 12px 16px;
  border: 0;
  background: none;
  text-align: left;
}
.notification button:first-child {
  flex: 1;
}
.notification strong {
  display: block;
}
aside {
  width: 520px;
  min-width: 300px;
  overflow-y: auto;
}
aside,
.sections {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 0 0 8px;
  color: #5f6368;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
section {
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}
p {
  margin: 8px 0 0;
  color: #5f6368;
}
p[role='alert'] {
  color: #c5221f;
}
.controls,
label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}
button,
select {
  padding: 6px 10px;
  border: 1px solid #dadce0;
  border-radius: 8px;
  background: #f8fafd;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button.primary {
  border-color: #1a73e8;
  background: #1a73e8;
  color: #fff;
  font-weight: 700;
}
button:disabled {
  cursor: default;
  opacity: 0.45;
}
dl,
dd {
  margin: 0;
  overflow-wrap: anywhere;
}
dl div {
  display: flex;
}
dt {
  flex: 0 0 96px;
  color: #5f6368;
}
