import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { describeTableError, TableError } from '../../../tables/table-error';

/** An `ErrorBanner` that also describes a `TableError`, which a retry would only repeat. */
export function TableErrorBanner(
  props: ComponentProps<typeof ErrorBanner>,
): ReactNode {
  return props.error instanceof TableError ? (
    <Banner
      icon={CircleAlert}
      tone="danger"
      className={props.className}
      {...describeTableError(props.error)}
    />
  ) : (
    <ErrorBanner {...props} />
  );
}
