@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
  flex-direction: column;
}

.workbench {
  display: flex;
  gap: 32px;
  justify-content: center;
  box-sizing: border-box;
  height: 100%;
  padding: 24px;
  background: #f3f4f6;
  color: #1f2937;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 8px solid #1f2937;
  border-radius: 32px;
  background: white;
}
.workbench aside {
  width: 380px;
  overflow-y: auto;
}
.workbench h2 {
  margin: 20px 0 4px;
  color: #b83269;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.workbench ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.workbench li {
  margin-bottom: 4px;
  padding: 6px 10px;
  border-radius: 8px;
  background: white;
}
.workbench button,
.workbench select {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
}
