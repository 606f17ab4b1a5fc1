import type { DepotItem, OrderLine } from "@business-messaging/contract";
import { createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";
import { coinsApi } from "@/services/coins";
import type { RootState, StartListening } from ".";
import { frameReceived } from "./events";
import { userUpdated } from "./session";

/** `priceCoins` is the price that the member saw, and the only one that they can be charged. */
export interface CartLine extends OrderLine {
  name: string;
}

export interface CartState {
  /** Changes with the lines and only then, so that checking out twice after a lost answer makes one order. */
  clientId: string;
  lines: CartLine[];
}

const initialState: CartState = { clientId: "", lines: [] };
const withNewId = <Payload>(payload: Payload) => ({ payload, meta: nanoid() });
type Change<Payload> = PayloadAction<Payload, string, string>;
type LineChange = Pick<CartLine, "itemId"> & Partial<CartLine>;

export const cartSlice = createSlice({
  name: "cart",
  initialState,
  reducers: {
    itemAdded: {
      prepare: withNewId<DepotItem>,
      reducer(state, { payload: item, meta: clientId }: Change<DepotItem>) {
        const line = state.lines.find(({ itemId }) => itemId === item.id);
        if (line) line.qty += 1;
        else state.lines.push({ itemId: item.id, qty: 1, priceCoins: item.priceCoins, name: item.localName });
        state.clientId = clientId;
      },
    },
    lineChanged: {
      prepare: withNewId<LineChange>,
      reducer: (state, { payload, meta: clientId }: Change<LineChange>) => ({
        clientId,
        lines: state.lines
          .map((line) => (line.itemId === payload.itemId ? { ...line, ...payload } : line))
          .filter(({ qty }) => qty > 0),
      }),
    },
    /** What was added while the order was on its way stays. */
    cartOrdered(state, { payload: ordered }: PayloadAction<CartState>) {
      for (const line of state.lines)
        line.qty -= ordered.lines.find(({ itemId }) => itemId === line.itemId)?.qty ?? 0;
      state.lines = state.lines.filter(({ qty }) => qty > 0);
    },
  },
});

export const { itemAdded, lineChanged, cartOrdered } = cartSlice.actions;

export const selectCartCount = ({ cart }: RootState): number =>
  cart.lines.reduce((sum, { qty }) => sum + qty, 0);

export const selectQuantityInCart = ({ cart }: RootState, itemId: string): number =>
  cart.lines.find((line) => line.itemId === itemId)?.qty ?? 0;

/** What is kept on the device. */
export const storedCart = (state: CartState): CartState => state;

export function listenForCart(listen: StartListening): void {
  listen({
    actionCreator: frameReceived,
    effect: ({ payload: frame }, { dispatch, getState }) => {
      const { user } = getState().session;
      if (frame.type !== "coins.updated" || !user) return;
      dispatch(userUpdated({ ...user, coinBalance: frame.coinBalance }));
      dispatch(coinsApi.util.invalidateTags(["Wallet"]));
    },
  });
}
