@font-face {
  font-family: 'ReadexPro-Regular';
  src: url('../../assets/fonts/ReadexPro-Regular.ttf');
}
@font-face {
  font-family: 'ReadexPro-Medium';
  src: url('../../assets/fonts/ReadexPro-Medium.ttf');
}
@font-face {
  font-family: 'ReadexPro-SemiBold';
  src: url('../../assets/fonts/ReadexPro-SemiBold.ttf');
}
@font-face {
  font-family: 'Amiri-Regular';
  src: url('../../assets/fonts/Amiri-Regular.ttf');
}
@font-face {
  font-family: 'AmiriQuran-Regular';
  src: url('../../assets/fonts/AmiriQuran-Regular.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no room. */
* {
  scrollbar-width: none;
}

/*
 * On a phone, a covered screen keeps its layout. With React Navigation's `display: none`, a
 * virtualized list would measure its rows as empty and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches an inactive tab. React Navigation only lowers it, and it would still be painted. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
