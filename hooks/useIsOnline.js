import { useEffect, useState } from "react";
import { useServices } from "../context/RuntimeContext";

/** Returns false until the device has confirmed a connection. */
export function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(null);

  useEffect(() => {
    // A change event is newer than the initial check, so the check never overwrites one.
    network.checkIsOnline().then((result) => setIsOnline((current) => current ?? result));
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline === true;
}
