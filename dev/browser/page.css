@font-face {
  font-family: Pretendard-Regular;
  src: url('../../assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('../../assets/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../../assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  height: 100dvh;
  margin: 0;
  background: #dde3e2;
  word-break: keep-all;
}

#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: white;
}
#phone * {
  scrollbar-width: none;
}
#phone textarea {
  field-sizing: content;
}
#phone > div {
  min-width: 0;
}
#phone > iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

#panel {
  display: none;
  box-sizing: border-box;
  width: 360px;
  max-height: 100%;
  padding: 4px 20px 20px;
  overflow: auto;
  border-radius: 16px;
  background: white;
  font:
    14px/1.4 Pretendard-Regular,
    sans-serif;
}
#panel h2 {
  margin: 16px 0 6px;
  font:
    15px Pretendard-Bold,
    sans-serif;
}
#panel p {
  margin: 0 0 6px;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}
#panel button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 1px solid #d2d6d6;
  border-radius: 8px;
  background: white;
  font: inherit;
  cursor: pointer;
}
#panel details {
  padding: 6px 0;
  border-top: 1px solid #ebeded;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.wide #phone {
  flex: none;
  width: 390px;
  max-height: 844px;
  border-radius: 24px;
}
.wide #panel,
.panel-only #panel {
  display: block;
}
.wide #panel {
  height: 844px;
}
.panel-only #phone {
  display: none;
}
