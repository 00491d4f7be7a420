import { useMutation } from '@tanstack/react-query';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { AppError } from '../domain/errors';
import { findCity } from '../services/jobSearch';

const POSITION_WAIT_MS = 15_000;

const denied = () => new AppError('location_denied', 'Location is blocked for Foothold.');
const unknown = () => new AppError('location_unknown', 'This device could not tell where it is.');

// About a kilometre, which is enough to name a city.
const roughly = (degrees) => Math.round(degrees * 100) / 100;

function currentPosition() {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(unknown());
    const timer = setTimeout(giveUp, POSITION_WAIT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

async function locateCity() {
  const { status } = await requestForegroundPermissionsAsync().catch(() => Promise.reject(unknown()));
  if (status !== 'granted') throw denied();
  const { coords } = await currentPosition();
  return findCity({ latitude: roughly(coords.latitude), longitude: roughly(coords.longitude) });
}

/** A mutation that asks for the device's location and resolves to a city's name. */
export const useDeviceCity = () => useMutation({ mutationFn: locateCity });
