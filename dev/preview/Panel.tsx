import sortBy from 'lodash-es/sortBy';
import {useEffect} from 'react';
import {useObservable} from '../../helpers/useObservable';
import {clearBrowserData} from '../stand-ins/core/browserDatabase';
import {controls, defineControl, type Control} from './controls';

const sizeControl = defineControl({
  name: 'size',
  label: 'Screen size',
  values: ['390x844', '360x640', '844x390', '1180x820'],
});

function ControlSelect({control}: {control: Control}) {
  function changeValue(value: string) {
    const url = new URL(window.parent.location.href);
    url.searchParams.set(control.name, value);
    window.parent.history.replaceState(null, '', url);
    if (control.needsReload) {
      window.location.reload();
    } else {
      control.setValue(value);
    }
  }
  return (
    <label>
      {control.label}
      <select
        value={useObservable(control)}
        onChange={event => changeValue(event.target.value)}>
        {control.values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

async function resetData() {
  await clearBrowserData();
  window.location.reload();
}

export function Panel() {
  const size = useObservable(sizeControl);
  useEffect(() => {
    const [width, height] = size.split('x');
    window.frameElement?.setAttribute(
      'style',
      `width: ${width}px; height: ${height}px`,
    );
  }, [size]);

  return (
    <>
      <h1>Simulation</h1>
      {sortBy(controls, 'label').map(control => (
        <ControlSelect key={control.name} control={control} />
      ))}
      <button onClick={resetData}>Reset data</button>
    </>
  );
}
