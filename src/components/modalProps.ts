/** Props that `ConfirmDialog` and `Sheet` pass to RNEUI's overlay. */
export const SHARED_MODAL_PROPS = {
  animationType: 'fade',
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  // Each modal has a close button, so the backdrop stays out of the focus order.
  pressableProps: {accessible: false, tabIndex: -1},
} as const;
