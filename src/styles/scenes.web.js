/** Hides a screen and removes it from the tab order. `content-visibility` also keeps its layout cached. */
export const unfocusedSceneStyle = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { display: 'none' };
