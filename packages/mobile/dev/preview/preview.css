@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

body {
  margin: 0;
  background: #555;
}

#root {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

input,
textarea {
  outline: none;
}

/* react-native-web's Switch has its own colour for an active thumb. These two rules draw it as a phone does. */
div:has(> input[role='switch']) > div:nth-child(1) {
  height: 130%;
  inset: -15% -3px;
  width: auto;
  border-radius: 99px;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
