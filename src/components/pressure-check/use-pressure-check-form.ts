import { useState } from 'react';

import type { Bike } from '@/domain/garage/bike';
import { getStartingColdPsi } from '@/domain/journal/check-session';
import type { Session } from '@/domain/journal/session';
import { AXLE_FIELDS } from '@/domain/journal/session-changes';
import type { PressureReadings } from '@/domain/pressure-check/check-pressure';
import { PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import { type Axle, AXLES } from '@/domain/tires/axle';
import {
  chooseTire,
  getFittedTire,
  isSameTire,
  NO_TIRE,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { useRecordTables } from '@/hooks/use-records';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

import type { TypedReadings } from './reading-fields';

const NO_READINGS: Record<Axle, Partial<TypedReadings>> = { front: {}, rear: {} };

interface LoggedCheck {
  sessionNumber: number;
  tires: Record<Axle, TireSelection>;
}

interface FocusedField {
  axle: Axle;
  field: keyof TypedReadings;
}

interface PressureCheckForm {
  tires: Record<Axle, TireSelection>;
  readings: Record<Axle, TypedReadings>;
  setTire: (axle: Axle, tire: TireSelection) => void;
  /** Says where the cold pressure comes from, or that it is optional. */
  getColdHint: (axle: Axle) => string;
  setReadings: (axle: Axle, readings: Partial<TypedReadings>) => void;
  /** Keeps the shown readings once they are logged. The next hot reading starts a new check. */
  freezeReadings: (sessionNumber: number) => void;
  setFocusedField: (field: FocusedField | null) => void;
  /** Returns the readings to check, or null until the hot one is complete. */
  getCompleteReadings: (axle: Axle) => PressureReadings | null;
}

/** Holds the tires, which default to those on `bike`, and the readings, with cold from `session`. */
export function usePressureCheckForm(
  bike: Bike | undefined,
  session: Session | undefined,
): PressureCheckForm {
  const tables = useRecordTables();
  const { compounds } = useTireCatalog();
  const [chosenTires, setChosenTires] = useState<Partial<Record<Axle, TireSelection>>>({});
  const [typedReadings, setTypedReadings] = useState(NO_READINGS);
  const [loggedCheck, setLoggedCheck] = useState<LoggedCheck | null>(null);
  const [focusedField, setFocusedField] = useState<FocusedField | null>(null);

  const getTire = (axle: Axle): TireSelection =>
    chosenTires[axle] ?? (bike ? getFittedTire(bike, axle) : NO_TIRE);

  const tires = { front: getTire('front'), rear: getTire('rear') };
  // The screen stays open in its tab while later sessions are logged and tires are changed.
  const isOutdated =
    loggedCheck !== null &&
    ((session?.number ?? 0) > loggedCheck.sessionNumber ||
      AXLES.some((axle) => !isSameTire(tires[axle], loggedCheck.tires[axle])));
  const currentReadings = isOutdated ? NO_READINGS : typedReadings;

  function getReadings(axle: Axle): TypedReadings {
    const axleTire = { axle, tire: getTire(axle) };
    const coldPsi = session ? getStartingColdPsi(tables, session, axleTire, compounds) : null;
    return { hotPsi: null, coldPsi, ...currentReadings[axle] };
  }

  const readings = { front: getReadings('front'), rear: getReadings('rear') };

  function getColdHint(axle: Axle): string {
    const isTyped = currentReadings[axle].coldPsi !== undefined;
    if (!session || isTyped || readings[axle].coldPsi === null) return 'If known';
    const isLogged = readings[axle].coldPsi === session[AXLE_FIELDS[axle].coldPsi];
    return `${isLogged ? 'From' : 'Advised after'} session ${session.number}`;
  }

  function setReadings(axle: Axle, changes: Partial<TypedReadings>): void {
    const isNewCheck = loggedCheck !== null && (isOutdated || changes.hotPsi !== undefined);
    const kept = isNewCheck ? NO_READINGS : typedReadings;
    setTypedReadings({ ...kept, [axle]: { ...kept[axle], ...changes } });
    if (isNewCheck) setLoggedCheck(null);
  }

  function freezeReadings(sessionNumber: number): void {
    setTypedReadings(readings);
    setLoggedCheck({ sessionNumber, tires });
  }

  function setTire(axle: Axle, tire: TireSelection): void {
    setChosenTires({ ...chosenTires, ...chooseTire(tires, { axle, tire }, compounds) });
  }

  /** Ignores the "2" on the way to "29", which would be queried as implausible. */
  function getCompleteValue(axle: Axle, field: keyof TypedReadings): number | null {
    const psi = readings[axle][field];
    const isFocused = focusedField?.axle === axle && focusedField.field === field;
    return isFocused && psi !== null && psi < PRESSURE_RANGE_PSI.min ? null : psi;
  }

  function getCompleteReadings(axle: Axle): PressureReadings | null {
    const hotPsi = getCompleteValue(axle, 'hotPsi');
    return hotPsi === null ? null : { hotPsi, coldPsi: getCompleteValue(axle, 'coldPsi') };
  }

  return {
    tires,
    readings,
    setTire,
    getColdHint,
    setReadings,
    freezeReadings,
    setFocusedField,
    getCompleteReadings,
  };
}
