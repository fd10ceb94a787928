import type { ComponentChildren } from 'preact';
import { HiddenFields } from '../link-page/form-controls';
import { FormError } from '../link-page/form-error';
import type { FormName } from './invitation-forms';
import { findFormFailure, type ViewProps } from './invitation-view';

interface PageFormProps {
  formName: FormName;
  /** The id of the element that the next page scrolls to. */
  scrollTargetId?: string;
  hiddenFields?: Partial<Record<string, string | number>>;
  /** A form without children is submitted by buttons that name its `id`. */
  children?: ComponentChildren;
  id?: string;
}

export function PageForm({
  formName,
  scrollTargetId = '',
  hiddenFields,
  children,
  id,
}: PageFormProps) {
  return (
    <form id={id} method="post" action={`?#${scrollTargetId}`} hidden={!children}>
      <HiddenFields fields={{ form: formName, ...hiddenFields }} />
      {children}
    </form>
  );
}

interface CollapsibleFormProps extends PageFormProps, ViewProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isOpen?: boolean;
}

/** A row of a list that expands into a form. It is open after a refused submission. */
export function CollapsibleForm({
  view,
  title,
  subtitle,
  submitLabel,
  isOpen,
  children,
  ...formProps
}: CollapsibleFormProps) {
  const failure = findFormFailure(view, formProps.formName);
  return (
    <details id={formProps.formName} open={isOpen || failure !== undefined}>
      <summary>
        <span>
          <b>{title}</b> {subtitle && <span class="muted">{subtitle}</span>}
        </span>
      </summary>
      <PageForm scrollTargetId={formProps.formName} {...formProps}>
        <FormError failure={failure} />
        {children}
        <button class="primary">{submitLabel}</button>
      </PageForm>
    </details>
  );
}
