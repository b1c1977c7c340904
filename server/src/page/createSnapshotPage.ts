import { html, type Html } from './html';
import type { Page } from './renderDocument';
import { renderNeedle } from './renderNeedle';
import { formatSnapshotAppUrl, type SnapshotLocator } from '../../../src/contracts/appLinks';
import { describeAdjustments } from '../../../src/domain/adjustments';
import { PRESSURE_KIND_LABELS } from '../../../src/domain/air';
import { formatReading } from '../../../src/domain/conditions';
import { listFixedParts } from '../../../src/domain/engine';
import { describeFullThrottleRisk } from '../../../src/domain/icing';
import { formatFixed, joinDetails, joinUnit } from '../../../src/domain/numberFormat';
import { SHARED_JETTING_CAUTION, type SnapshotContent } from '../../../src/domain/snapshot';
import { formatDensity, formatQuantity, METRIC_UNITS, type Unit } from '../../../src/domain/units';

function renderFigure(label: string, value: string, usValue: string | null = null): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value} <small>${usValue}</small></dd>
  </div>`;
}

function renderQuantity(label: string, metricValue: number, metricUnit: Unit, usUnit: Unit): Html {
  return renderFigure(label, formatQuantity(metricValue, metricUnit), formatQuantity(metricValue, usUnit));
}

function renderJettingCard(snapshot: SnapshotContent): Html {
  const { mainJet, clip } = snapshot.result;
  const adjustments = describeAdjustments(snapshot);
  return html`<section class="jetting">
    <dl>
      <div class="main-jet">
        <dt>Main jet</dt>
        <dd>${mainJet}</dd>
      </div>
      <div class="clip">
        <dt>Clip</dt>
        <dd>${clip} <small>from top</small></dd>
      </div>
    </dl>
    ${renderNeedle(clip)} ${adjustments === null ? null : html`<p>${adjustments}</p>`}
  </section>`;
}

function renderConditionsCard({ conditions, result }: SnapshotContent): Html {
  const figures = [
    renderQuantity('Temperature', conditions.tempC, 'C', 'F'),
    renderFigure('Humidity', joinUnit(formatFixed(conditions.rhPct, 0), '%')),
    renderQuantity(PRESSURE_KIND_LABELS[conditions.pressureKind], conditions.pressureHpa, 'hPa', 'inHg'),
    renderQuantity('Altitude', conditions.altitudeM, 'm', 'ft'),
    renderFigure('Air density', formatDensity(result.densityKgM3)),
    renderQuantity('Density altitude', result.densityAltM, 'm', 'ft'),
    renderFigure('Relative HP', joinUnit(formatFixed(result.relHpPct, 1), '%')),
  ];
  return html`<section class="card conditions">
    <h2>Conditions</h2>
    <dl>${figures}</dl>
  </section>`;
}

export function createSnapshotPage(snapshot: SnapshotContent, locator: SnapshotLocator): Page {
  const { engineName, homologationCode, fuelLabel, result, conditions } = snapshot;
  const icingText = describeFullThrottleRisk(result.icing);
  // A snapshot has no time zone, which would reveal its location.
  const dateText = new Date(snapshot.createdAt).toUTCString().replace(/:\d\d GMT$/, ' UTC');
  return {
    title: `${engineName}: main jet ${result.mainJet}, clip ${result.clip}`,
    description: joinDetails([formatReading(conditions, METRIC_UNITS), fuelLabel]),
    content: html`<hgroup>
        <h1>${engineName}</h1>
        <p>${joinDetails([homologationCode, fuelLabel, dateText])}</p>
      </hgroup>
      ${renderJettingCard(snapshot)} ${icingText === null ? null : html`<p class="icing">${icingText}</p>`}
      <section class="card parts">
        <h2>Set by homologation</h2>
        <dl>${listFixedParts(result).map(({ label, value }) => renderFigure(label, value))}</dl>
      </section>
      ${renderConditionsCard(snapshot)}
      <a class="button" href="${formatSnapshotAppUrl(locator)}">Open in app</a>
      <p class="caution">${SHARED_JETTING_CAUTION}</p>`,
  };
}
