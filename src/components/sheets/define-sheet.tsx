import {
  useContext,
  useId,
  useLayoutEffect,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { SheetHostContext } from './SheetHost';

/**
 * Returns a component that shows `Content` in `SheetHost` while it is mounted.
 * Props reach `Content` one render late, which moves a controlled input's cursor,
 * so the state of every text input belongs inside `Content`.
 */
export function defineSheet<Props extends object>(
  Content: ComponentType<Props>,
): (props: Props) => ReactNode {
  return function HostedSheet(props) {
    const id = useId();
    const setSheet = useContext(SheetHostContext);
    useLayoutEffect(
      () => setSheet(id, <Content {...props} />),
      [id, props, setSheet],
    );
    useLayoutEffect(() => {
      // An open keyboard would cover the sheet.
      Keyboard.dismiss();
      return () => setSheet(id, null);
    }, [id, setSheet]);
    return null;
  };
}
