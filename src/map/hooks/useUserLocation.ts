import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { Coordinate } from "@/depth/grid";
import {
  describeDistanceFromLake,
  isLocationDenied,
  requestUserLocation,
} from "@/map/userLocation";
import { SYMBOLS } from "@/ui/symbols";
import type { ToastContent } from "@/ui/Toast";

const FAILURE_TOAST = {
  message: "Couldn’t find your location. Try again.",
  symbol: SYMBOLS.warning,
};

type MapActions = {
  showUser: (coordinate: Coordinate) => void;
  showLake: () => void;
  showToast: (content: ToastContent) => void;
};

export type UserLocation = ReturnType<typeof useUserLocation>;

export function useUserLocation({ showUser, showLake, showToast }: MapActions) {
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  // With no stale time, returning from Settings reads the permission again.
  const { data: isDenied = false, refetch: refreshPermission } = useQuery({
    queryKey: ["isLocationDenied"],
    queryFn: isLocationDenied,
    staleTime: 0,
  });

  function showPosition(position: Coordinate) {
    setCoordinate(position);
    const message = describeDistanceFromLake(position);
    if (message === null) {
      showUser(position);
    } else {
      showLake();
      showToast({ message, symbol: { ios: "car.fill", android: "directions_car" } });
    }
  }

  const request = useMutation({
    mutationFn: requestUserLocation,
    onSuccess(result) {
      if (result.status === "found") showPosition(result.coordinate);
    },
    onError: () => showToast(FAILURE_TOAST),
    onSettled: () => refreshPermission(),
  });
  const status = request.data?.status;

  return {
    coordinate: isDenied ? null : coordinate,
    isDenied,
    isLocating: request.isPending,
    failure: status === "found" ? undefined : status,
    locateUser: () => request.mutate(),
    dismissFailure: request.reset,
  };
}
