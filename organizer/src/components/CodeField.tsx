import { useEffect, useRef, useState, type FormEvent, type ReactElement } from 'react';

/** Submits on Enter, which also serves a USB scanner. */
export function CodeField({ onCode }: { onCode: (text: string) => void }): ReactElement {
  const [text, setText] = useState('');
  const inputRef = useRef<HTMLInputElement>(null);

  // Every code starts with "#". Without this, the text would miss the field, and its Enter would
  // press the last clicked button.
  useEffect(() => {
    const focusField = ({ key, ctrlKey, metaKey }: KeyboardEvent): void => {
      const isPaste = key === 'v' && (ctrlKey || metaKey);
      if (key === '#' || isPaste) inputRef.current?.focus();
    };
    window.addEventListener('keydown', focusField);
    return () => window.removeEventListener('keydown', focusField);
  }, []);

  function submitText(event: FormEvent): void {
    event.preventDefault();
    if (text.trim()) onCode(text);
    setText('');
  }

  return (
    <form className="code-field" onSubmit={submitText}>
      <label className="label" htmlFor="qr-text">
        QR text
      </label>
      <input
        ref={inputRef}
        id="qr-text"
        autoFocus
        autoComplete="off"
        spellCheck={false}
        placeholder="Paste, or use a USB scanner"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button>Read</button>
    </form>
  );
}
