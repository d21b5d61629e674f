import type { SelectOption } from '../../../components/SelectSheet';
import { useAdminClasses } from '../../../hooks/useAdminClasses';
import { useErrorMessage } from '../../../i18n/useErrorMessage';

interface ClassFieldProps {
  options: SelectOption<string>[];
  disabled: boolean;
  error: string | undefined;
}

/** The props of a `SelectField` that chooses among the institution's classes. */
export function useClassFieldProps(): ClassFieldProps {
  const getErrorMessage = useErrorMessage();
  const { data, error } = useAdminClasses();
  const options = data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return {
    options,
    disabled: options.length === 0,
    error: error && !data ? getErrorMessage(error) : undefined,
  };
}
