type StateListener<State> = (state: State, previousState: State) => void

/** An immutable value with listeners, in the shape that `useSyncExternalStore` reads. */
export class ObservableState<State> {
  private readonly listeners = new Set<StateListener<State>>()

  constructor(private state: State) {}

  getState = (): State => this.state

  subscribe = (listener: StateListener<State>): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Calls every listener, even when `state` is the current value. */
  protected setState(state: State): void {
    const previousState = this.state
    this.state = state
    this.listeners.forEach((listener) => listener(state, previousState))
  }
}
