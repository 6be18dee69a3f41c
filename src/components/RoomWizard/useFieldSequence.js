import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {revealInput} from 'common/FormScrollView/revealInput';
import {isWithinLimits} from 'domain/room/limits';
import {useRangefinderReading} from 'hooks/useRangefinder';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';

/**
 * Tracks which of `fields` is active. The active field takes the next rangefinder
 * reading, whether or not it has keyboard focus, and then the next length field
 * becomes active, so a room can be measured without touching the screen.
 */
export function useFieldSequence({
  fields,
  getReadingLimits,
  onChangeText,
  initialFieldId,
}) {
  const {haptics, notifier} = useServices();
  const inputsById = useRef(new Map());
  const scrollRef = useRef(null);
  const [activeFieldId, setActiveFieldId] = useState(initialFieldId);
  const [readingError, setReadingError] = useState(null);
  const activeField = fields.find(field => field.id === activeFieldId) ?? null;

  function activateField(fieldId) {
    setActiveFieldId(fieldId);
    setReadingError(null);
  }

  /** Makes the field active with the keyboard closed. */
  function armField(fieldId) {
    Keyboard.dismiss();
    activateField(fieldId);
    revealInput(inputsById.current.get(fieldId), scrollRef.current);
  }

  function focusField(fieldId) {
    activateField(fieldId);
    inputsById.current.get(fieldId)?.focus();
  }

  function getNextFieldId(field) {
    return (
      fields
        .slice(fields.indexOf(field) + 1)
        .find(({kind}) => kind !== 'wallAngle')?.id ?? null
    );
  }

  function focusNextField(field) {
    const nextFieldId = getNextFieldId(field);
    if (nextFieldId) {
      focusField(nextFieldId);
    } else {
      armField(null);
    }
  }

  function rejectReading(code, detail) {
    haptics.playError();
    setReadingError({
      fieldId: activeField.id,
      message: strings.rangefinder.readingErrors[code],
      detail,
    });
  }

  useRangefinderReading(({distanceMm, error}) => {
    if (!activeField || activeField.kind === 'wallAngle') {
      notifier.showToast({
        type: 'info',
        text: strings.rangefinder.noActiveField,
      });
      return;
    }
    const limits = getReadingLimits(activeField);
    if (error) {
      rejectReading(error);
    } else if (isWithinLimits(distanceMm, limits)) {
      haptics.playSelection();
      onChangeText(activeField, String(distanceMm), 'rangefinder');
      armField(getNextFieldId(activeField));
    } else {
      rejectReading(
        'outOfRange',
        strings.rangefinder.outOfRangeDetail(distanceMm, limits),
      );
    }
  });

  return {
    activeField,
    readingError,
    scrollRef,
    activateField,
    armField,
    focusField,
    focusNextField,
    changeText(field, text) {
      setReadingError(null);
      onChangeText(field, text, 'manual');
    },
    registerInput(fieldId, input) {
      inputsById.current.set(fieldId, input);
    },
  };
}
