import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastLayer, ToastLayerContext } from '../components/ToastLayer';
import { ToastContext } from '../context/ToastContext';
import { createObservable } from '../lib/observable';

const TOAST_DURATION_MS = 3000;

// Kept outside React, because a changed context value makes React traverse every mounted screen.
function createToastStore() {
  const { subscribe, getSnapshot, publish } = createObservable({ message: null, layerIds: [] });
  const updateState = (changes) => publish({ ...getSnapshot(), ...changes });
  let timer;

  function hideToast() {
    clearTimeout(timer);
    updateState({ message: null });
  }

  return {
    subscribe,
    hideToast,
    showToast(message) {
      clearTimeout(timer);
      timer = setTimeout(hideToast, TOAST_DURATION_MS);
      updateState({ message });
      AccessibilityInfo.announceForAccessibility(message);
    },
    registerLayer(layerId) {
      updateState({ layerIds: [...getSnapshot().layerIds, layerId] });
      return () => updateState({ layerIds: getSnapshot().layerIds.filter((id) => id !== layerId) });
    },
    getLayerMessage(layerId) {
      const { message, layerIds } = getSnapshot();
      return layerId === layerIds.at(-1) ? message : null;
    },
  };
}

export function ToastHost({ children }) {
  const [store] = useState(createToastStore);
  useEffect(() => store.hideToast, [store]);
  return (
    <ToastContext value={store.showToast}>
      <ToastLayerContext value={store}>
        {children}
        <ToastLayer />
      </ToastLayerContext>
    </ToastContext>
  );
}
