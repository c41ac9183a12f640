import { useState } from 'react';

import type { Bike } from '@/domain/garage/bike';
import type { PressureReadings } from '@/domain/pressure-check/check-pressure';
import { PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import type { Axle } from '@/domain/tires/axle';
import { findCompound } from '@/domain/tires/tire-catalog';
import {
  getFittedTire,
  isTireSelected,
  NO_TIRE,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

import type { TypedReadings } from './reading-fields';

const NO_READINGS: TypedReadings = { hotPsi: null, coldPsi: null };

interface FocusedField {
  axle: Axle;
  field: keyof TypedReadings;
}

interface PressureCheckForm {
  tires: Record<Axle, TireSelection>;
  readings: Record<Axle, TypedReadings>;
  setTire: (axle: Axle, tire: TireSelection) => void;
  setReadings: (axle: Axle, readings: TypedReadings) => void;
  setFocusedField: (field: FocusedField | null) => void;
  /** Returns the readings to check, or null until the hot one is complete. */
  getCompleteReadings: (axle: Axle) => PressureReadings | null;
}

/** Holds the tires, which default to those on `bike`, and the typed readings. */
export function usePressureCheckForm(bike: Bike | undefined): PressureCheckForm {
  const { compounds } = useTireCatalog();
  const [chosenTires, setChosenTires] = useState<Partial<Record<Axle, TireSelection>>>({});
  const [readings, setAllReadings] = useState({ front: NO_READINGS, rear: NO_READINGS });
  const [focusedField, setFocusedField] = useState<FocusedField | null>(null);

  const getTire = (axle: Axle): TireSelection =>
    chosenTires[axle] ?? (bike ? getFittedTire(bike, axle) : NO_TIRE);

  function setTire(axle: Axle, tire: TireSelection): void {
    const otherAxle = axle === 'front' ? 'rear' : 'front';
    const fitsBothAxles = findCompound(compounds, tire.compoundId)?.position === 'both';
    const fillsOtherAxle = fitsBothAxles && !isTireSelected(getTire(otherAxle));
    setChosenTires({ ...chosenTires, [axle]: tire, ...(fillsOtherAxle && { [otherAxle]: tire }) });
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
    tires: { front: getTire('front'), rear: getTire('rear') },
    readings,
    setTire,
    setReadings: (axle, axleReadings) => setAllReadings({ ...readings, [axle]: axleReadings }),
    setFocusedField,
    getCompleteReadings,
  };
}
