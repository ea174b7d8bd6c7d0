import { isClutter } from '@autocross/rules/clutter';
import { type FileWithPath, fromEvent } from 'file-selector';
import { type ChangeEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { addFiles, useImport } from './import-store';

async function take(event: Event): Promise<void> {
  const fail = (failure: string): void => useImport.setState({ failure });
  if (useImport.getState().step)
    return fail('Wait for this step to end, then add the files again.');
  const found = (await fromEvent(event).catch(() => [])) as FileWithPath[];
  const files = found
    .map(file => [(file.relativePath ?? file.name).replace(/^\.?\//, ''), file] as const)
    .filter(([path]) => !isClutter(path))
    .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
  return files.length ? addFiles(new Map(files)) : fail('There were no files in that.');
}

function Picker({ label, folder }: { label: string; folder?: boolean }): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  function onChange({ nativeEvent, target }: ChangeEvent<HTMLInputElement>): void {
    void take(nativeEvent);
    // So that a mended file can be chosen again.
    target.value = '';
  }
  return (
    <>
      <button type="button" onClick={() => input.current!.click()}>
        {label}
      </button>
      <input
        ref={input}
        type="file"
        multiple
        hidden
        onChange={onChange}
        {...(folder && { webkitdirectory: '' })}
      />
    </>
  );
}

/** Files may be dropped anywhere in the window, where a near miss would otherwise open them. */
export function DropZone({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    function onDrag(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setOver(event.type === 'dragover');
      if (event.type === 'drop') void take(event);
    }
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      addEventListener(type, onDrag, { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return (
    <div className={`drop ${isEmpty ? 'large' : ''} ${isOver ? 'marked' : ''}`}>
      <b>{isEmpty ? 'Drop result files, a folder or a zip here' : 'Drop more files here'}</b>
      {isEmpty && (
        <p className="quiet">
          Results and entry lists, as your timing program saves them or as a spreadsheet. You will
          see everything before it is published.
        </p>
      )}
      <div className="row">
        <Picker label="Choose files" />
        <Picker label="Choose a folder" folder />
      </div>
    </div>
  );
}
