import { getFixQuality } from '../core/geo/fixQuality';
import type { LocationFix } from '../core/geo/location';
import { getRelativeLocation, type RelativeLocation } from '../core/geo/relativeLocation';
import type { MessageLocation } from '../core/message/message';
import type { AgeClock } from '../core/steadyTime';
import type { Formatter } from './createFormatter';
import { describeAge } from './describeEntryTime';
import { joinDetails } from './joinDetails';
import type { Translate } from './Translate';

/** With a larger error, nearly equal coordinates do not mean that the sender is near. */
const MAX_CLOSE_ERROR_METERS = 50;

export interface DistanceContext {
  t: Translate;
  formatter: Formatter;
  clock: AgeClock;
}

export interface DistanceDescription {
  relativeLocation: RelativeLocation;
  /** False if the errors of the two locations exceed their distance, so that the bearing is noise. */
  hasDirection: boolean;
  /** "340 m north-east", "About 564 m south-west", "Within 2.6 km" or "Very close". */
  text: string;
  /** One line for each location that is old, coarse or unconfirmed. Show them wherever `text` or the distance appears. */
  caveats: string[];
}

/** Describes a coarse or stale `location`, as in "±2 km · 3 h ago". Returns '' for any other. */
function describeDefects({ t, formatter, clock }: DistanceContext, location: MessageLocation): string {
  const { accuracyMeters, locatedAtSteadyMs } = location;
  if (accuracyMeters === null && locatedAtSteadyMs === null) return t('inbox.distance.qualityUnknown');
  const measuredAtSteadyMs = locatedAtSteadyMs ?? -Infinity;
  const { isStale, isApproximate } = getFixQuality(
    { accuracyMeters, measuredAtSteadyMs },
    clock.getSteadyMs(),
  );
  const isOld = isStale || clock.hasGapSince(measuredAtSteadyMs);
  return joinDetails(
    isApproximate &&
      (accuracyMeters === null
        ? t('inbox.distance.accuracyUnknown')
        : `±${formatter.formatDistance(accuracyMeters)}`),
    isOld && (locatedAtSteadyMs === null ? t('inbox.age.unknown') : describeAge(t, clock, locatedAtSteadyMs)),
  );
}

/** Returns the label of a location that its entry's signature does not cover, or null. */
export function describeConfirmation(t: Translate, location: MessageLocation): string | null {
  return location.isUnconfirmed ? t('inbox.distance.unconfirmed') : null;
}

function getCaveats(context: DistanceContext, fix: LocationFix, senderLocation: MessageLocation): string[] {
  const { t } = context;
  const senderDefects = joinDetails(
    describeConfirmation(t, senderLocation),
    describeDefects(context, senderLocation),
  );
  const ownDefects = describeDefects(context, { ...fix, locatedAtSteadyMs: fix.measuredAtSteadyMs });
  const caveats: string[] = [];
  if (senderDefects !== '') caveats.push(t('inbox.distance.senderCaveat', { quality: senderDefects }));
  if (ownDefects !== '') caveats.push(t('inbox.distance.ownCaveat', { quality: ownDefects }));
  return caveats;
}

/** Describes the distance and direction from this phone's `fix` to `senderLocation`, no more precisely than both allow. */
export function describeDistance(
  context: DistanceContext,
  fix: LocationFix,
  senderLocation: MessageLocation,
): DistanceDescription {
  const { t, formatter } = context;
  const relativeLocation = getRelativeLocation(fix, senderLocation);
  const { distanceMeters, compassPoint, isWithinError } = relativeLocation;
  const caveats = getCaveats(context, fix, senderLocation);
  const errorMeters = Math.hypot(fix.accuracyMeters ?? 0, senderLocation.accuracyMeters ?? 0);
  const hasDirection = !isWithinError && distanceMeters > errorMeters;

  function getText(): string {
    if (isWithinError && errorMeters <= MAX_CLOSE_ERROR_METERS) return t('location.veryClose');
    if (!hasDirection) {
      return t('inbox.distance.within', { distance: formatter.formatDistance(distanceMeters + errorMeters) });
    }
    return t(caveats.length === 0 ? 'inbox.distance.exact' : 'inbox.distance.approximate', {
      distance: formatter.formatDistance(distanceMeters),
      direction: t(`location.compassPoints.${compassPoint}`),
    });
  }

  return { relativeLocation, hasDirection, text: getText(), caveats };
}
