import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { moveFocusTo, receivesFocus } from './moveFocus';

/** The top of a page that replaced another in place. The keyboard and a screen reader go on from here. */
export function PageStart(props) {
  const ref = useRef(null);
  useEffect(() => moveFocusTo(ref.current), []);
  return <View ref={ref} {...receivesFocus} {...props} />;
}
