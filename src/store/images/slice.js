import {createAction, createSlice} from '@reduxjs/toolkit';

/** Asks for the files of an array of image ids, downloading those that are missing. */
export const requestImages = createAction('images/request');

/** Image id → 'stored' or 'missing', for the images requested in this session. */
const imagesSlice = createSlice({
  name: 'images',
  initialState: {},
  reducers: {
    setImageStatuses(state, {payload: statusesById}) {
      Object.assign(state, statusesById);
    },
    forgetImages(state, {payload: imageIds}) {
      for (const imageId of imageIds) {
        delete state[imageId];
      }
    },
  },
});

export const {forgetImages, setImageStatuses} = imagesSlice.actions;
export const imagesReducer = imagesSlice.reducer;

export const selectImageStatus = (state, imageId) => state.images[imageId];
