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
  font-family: Literata-Regular;
  src: url('../../src/assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('../../src/assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --background: light-dark(#e9edf4, #0f141c);
  --card: light-dark(#ffffff, #1a212d);
  --text: light-dark(#18212f, #e8ecf3);
  --text-secondary: light-dark(#5a6577, #9da9bb);
  --divider: light-dark(#e1e6ee, #2a3443);
  --primary: light-dark(#1565c0, #8ab9f5);
  --primary-container: light-dark(#e5effb, #1b2f4a);
  --error: light-dark(#c62828, #ff8a80);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  -webkit-font-smoothing: antialiased;
}
