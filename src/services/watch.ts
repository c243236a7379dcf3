export type Unsubscribe = () => void;

/** A live value. After `onError` the subscription has ended. */
export type Watch<Value> = (
  onValue: (value: Value) => void,
  onError: (error: Error) => void,
) => Unsubscribe;
