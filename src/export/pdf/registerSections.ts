import { PLACE_TYPE_LABELS } from '@/models/labels';
import type { Place } from '@/models/records';
import { ALL_PLACES_LABEL, formatDateRange } from '@/models/register/text';
import { formatDate, formatDateTime } from '@/utils/dateFormat';
import { formatCount, joinDetails } from '@/utils/text';

import { type Block, createSpacer, HORIZONTAL_RULE, layoutColumns, layoutText, stackBlocks } from './blocks';
import type { Section } from './pagination';
import { DOCUMENT_TITLE, type PlaceRegister, type RegisterDocument } from '../registerDocument';
import { CARE_LOG_TABLE, defineMovementTable, defineOpeningStayTable } from './registerTables';
import { layoutTable, type Table } from './table';

const GAPS = { small: 4, medium: 10, large: 22, signature: 48 };
const SUMMARY_COLUMN_WIDTH = 200;
const SIGNATURE_COLUMN_WIDTH = 490;

interface CaptionedTable {
  readonly caption: string;
  readonly table: Table;
}

function layoutSummary(register: RegisterDocument): Section {
  const values = {
    Keeper: joinDetails([register.keeperName, register.keeperCountry]),
    'Keeper number': register.keeperNumber,
    Places: register.selectedPlaceName ?? ALL_PLACES_LABEL,
    Period: formatDateRange(register.period),
    'Export date': formatDateTime(register.exportedAt),
  };
  const columns = Object.entries(values).map(([label, value]) =>
    stackBlocks([
      layoutText(label, 'label'),
      layoutText(value || 'Not recorded', 'value', SUMMARY_COLUMN_WIDTH),
    ]),
  );
  const lead = stackBlocks([
    layoutText(DOCUMENT_TITLE, 'title'),
    createSpacer(GAPS.medium),
    HORIZONTAL_RULE,
    createSpacer(GAPS.medium),
    layoutColumns(columns, SUMMARY_COLUMN_WIDTH),
    createSpacer(GAPS.medium),
    HORIZONTAL_RULE,
  ]);
  return { marginTop: 0, lead };
}

function layoutCaption(caption: string): Block {
  return stackBlocks([createSpacer(GAPS.medium), layoutText(caption, 'strong'), createSpacer(GAPS.small)]);
}

/** Puts `tables` under one heading. A table without rows is reduced to its caption. */
function layoutChapter(title: string, subtitle: string, tables: readonly CaptionedTable[]): Section[] {
  const heading = layoutText(title, 'heading');
  return tables.map(({ caption, table }, index) => {
    const continuationLead = stackBlocks([heading, layoutCaption(`${caption} (continued)`)]);
    const section = {
      lead: layoutCaption(caption),
      table: table.rows.length > 0 ? { ...table, continuationLead } : undefined,
    };
    if (index > 0) return { ...section, marginTop: 0, pageHeading: heading };
    const lead = stackBlocks([heading, layoutText(subtitle, 'muted'), section.lead]);
    return { ...section, marginTop: GAPS.large, lead };
  });
}

function formatTotal(count: number, singular: string): string {
  return count === 0 ? `No ${singular}s` : formatCount(count, singular);
}

function describePlace({ type, placeCode, address, archived }: Place): string {
  return joinDetails([
    placeCode && `Place identifier ${placeCode}`,
    address,
    type !== 'other' && PLACE_TYPE_LABELS[type],
    archived && 'Archived',
  ]);
}

function layoutPlace(
  { place, openingStays, movements }: PlaceRegister,
  { period, flaggedHorseIds }: RegisterDocument,
): Section[] {
  const tables: CaptionedTable[] = [];
  if (period.startDate) {
    tables.push({
      caption: `${formatTotal(openingStays.length, 'horse')} present at the start of ${formatDate(period.startDate)}`,
      table: layoutTable(defineOpeningStayTable(flaggedHorseIds), openingStays),
    });
  }
  tables.push({
    caption: formatTotal(movements.length, 'movement'),
    table: layoutTable(defineMovementTable(flaggedHorseIds), movements),
  });
  return layoutChapter(place.name, describePlace(place), tables);
}

function layoutCareLog({ careActs, selectedPlaceName }: RegisterDocument): Section[] {
  const horses = selectedPlaceName
    ? `the horses present at ${selectedPlaceName} during the period`
    : 'all horses';
  const sections = layoutChapter(
    'Care log',
    `Vaccinations, dewormings and other veterinary care of ${horses}`,
    [{ caption: formatTotal(careActs.length, 'care record'), table: layoutTable(CARE_LOG_TABLE, careActs) }],
  );
  return sections.map((section) => ({ ...section, keepWithPrevious: careActs.length === 0 }));
}

function layoutSignature({ placeRegisters, careActs }: RegisterDocument): Section {
  const movementCount = placeRegisters.reduce((count, { movements }) => count + movements.length, 0);
  const totals = `${formatTotal(movementCount, 'movement')} and ${formatTotal(careActs.length, 'care record')}`;
  const columns = ['Place and date', 'Keeper’s signature'].map((label) =>
    stackBlocks([
      createSpacer(GAPS.signature),
      HORIZONTAL_RULE,
      createSpacer(GAPS.small),
      layoutText(label, 'label'),
    ]),
  );
  const lead = stackBlocks([
    layoutText('Signature', 'heading'),
    layoutText(`This document ends here. It lists ${totals.toLowerCase()}.`, 'muted'),
    layoutColumns(columns, SIGNATURE_COLUMN_WIDTH),
  ]);
  return { marginTop: GAPS.large, lead, keepWithPrevious: true };
}

export function layoutRegisterSections(register: RegisterDocument): Section[] {
  return [
    layoutSummary(register),
    ...register.placeRegisters.flatMap((placeRegister) => layoutPlace(placeRegister, register)),
    ...layoutCareLog(register),
    layoutSignature(register),
  ];
}
