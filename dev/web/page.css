@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 400;
  font-display: swap;
  src:
    local('NotoSansCJKjp-Regular'),
    url('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf');
}
@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 700;
  font-display: swap;
  src:
    local('NotoSansCJKjp-Bold'),
    url('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/*
 * A phone keeps a covered screen or a hidden tab laid out, and does not draw it. With no layout,
 * a list would measure its rows as 0 high and render them all. The selector looks at no parent's
 * style, since the browser would then restyle everything inside any view that moves.
 */
[aria-hidden='true'][style^='background-color'] {
  display: flex !important;
  content-visibility: hidden;
}
