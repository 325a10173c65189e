@import '@fontsource/literata/400.css';
@import '@fontsource/literata/400-italic.css';
@import '@fontsource/literata/600.css';
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
