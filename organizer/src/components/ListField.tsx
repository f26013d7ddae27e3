import { useId, type ReactElement, type ReactNode } from 'react';

const MAX_SHOWN_ERRORS = 20;

interface Props {
  label: string;
  hint: string;
  placeholder: string;
  text: string;
  /** Such as "12 teams". */
  summary: string;
  errors: string[];
  onChange: (text: string) => void;
  children?: ReactNode;
}

export function ListField({ label, errors, ...props }: Props): ReactElement {
  const id = useId();
  const hiddenErrorCount = errors.length - MAX_SHOWN_ERRORS;
  return (
    <section className="card list-field">
      <header>
        <label htmlFor={id}>{label}</label>
        <span className="supporting">{props.summary}</span>
      </header>
      <p id={`${id}-hint`} className="supporting">
        {props.hint}
      </p>
      <textarea
        id={id}
        rows={6}
        wrap="off"
        spellCheck={false}
        placeholder={props.placeholder}
        aria-describedby={`${id}-hint`}
        aria-invalid={errors.length > 0}
        value={props.text}
        onChange={(event) => props.onChange(event.target.value)}
      />
      {errors.length > 0 && (
        <div role="alert" className="callout error">
          {errors.slice(0, MAX_SHOWN_ERRORS).map((error) => (
            <p key={error}>{error}</p>
          ))}
          {hiddenErrorCount > 0 && <p>And {hiddenErrorCount} more.</p>}
        </div>
      )}
      {props.children}
    </section>
  );
}
