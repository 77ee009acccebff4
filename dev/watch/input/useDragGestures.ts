import {type DOMAttributes, useRef} from 'react';

const MAX_TAP_DISTANCE_PX = 16;
const MIN_SWIPE_DISTANCE_PX = 48;

interface DragHandlers {
  /** Called when a press moves too far to be a tap. */
  onDrag: () => void;
  onSwipeLeft: () => void;
  onSwipeRight: () => void;
}

/** Returns the props of a scrolling element that detect swipes, and let a mouse drag it as a finger does. */
export function useDragGestures({
  onDrag,
  onSwipeLeft,
  onSwipeRight,
}: DragHandlers): DOMAttributes<HTMLElement> {
  const startPoint = useRef<{x: number; y: number} | null>(null);
  const hasDragged = useRef(false);

  return {
    onPointerDown(event) {
      startPoint.current = {x: event.clientX, y: event.clientY};
      hasDragged.current = false;
    },
    onPointerMove(event) {
      if (startPoint.current === null || event.buttons === 0) {
        return;
      }
      const offsetX = event.clientX - startPoint.current.x;
      const offsetY = event.clientY - startPoint.current.y;
      if (Math.hypot(offsetX, offsetY) <= MAX_TAP_DISTANCE_PX) {
        return;
      }
      hasDragged.current = true;
      onDrag();
      event.currentTarget.scrollBy(0, -event.movementY);

      if (
        Math.abs(offsetX) > Math.max(MIN_SWIPE_DISTANCE_PX, Math.abs(offsetY))
      ) {
        startPoint.current = null;
        const onSwipe = offsetX < 0 ? onSwipeLeft : onSwipeRight;
        onSwipe();
      }
    },
    onClickCapture(event) {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && hasDragged.current) {
        event.stopPropagation();
      }
    },
  };
}
