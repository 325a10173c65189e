/** The height of TopAppBar, which covers the top of the page. */
export const TOP_BAR_HEIGHT = 60;
