import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastLayer, ToastLayerContext } from '../components/ToastLayer';
import { ToastContext } from '../context/ToastContext';

const TOAST_DURATION_MS = 3000;

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const [layerIds, setLayerIds] = useState([]);

  const showToast = useCallback((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const registerLayer = useCallback((layerId) => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastLayerContext value={{ message: toast?.message, topLayerId: layerIds.at(-1), registerLayer }}>
        {children}
        <ToastLayer />
      </ToastLayerContext>
    </ToastContext>
  );
}
