/* Stands in for the phone's system font, which Chinese and Korean text uses. */
body {
  font-family: Inter_400Regular, 'Noto Sans CJK SC', 'PingFang SC', system-ui, sans-serif;
}
#root * {
  scrollbar-width: none;
}
#root input {
  outline: none;
}
.desktop-preview {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #e7e3e0;
  color: #111;
  font:
    14px system-ui,
    sans-serif;
}
.desktop-preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #111;
  border-radius: 36px;
  background: #f7f7f7;
}
.control-panel {
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100vh - 28px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: #fff;
  accent-color: #c2255c;
}
.control-panel h1 {
  font-size: 18px;
}
.control-panel h2 {
  margin: 14px 0 4px;
  color: #c2255c;
  font-size: 12px;
  text-transform: uppercase;
}
.control-panel p {
  margin: 0;
  overflow-wrap: anywhere;
}
.control-panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}
.control-panel select,
.control-panel input[type='range'] {
  width: 170px;
}
.control-panel img {
  height: 88px;
  margin-right: 6px;
  border-radius: 6px;
}

/* React Native's defaults: text starts at the left, and later siblings paint over earlier ones. */
#root button,
[role='dialog'] button {
  text-align: start;
}
:where(span) {
  position: relative;
}
