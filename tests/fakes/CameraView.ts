import { Component } from 'react';

/** A fake of the CameraView of expo-camera. It calls `onCameraReady` on mount. */
export class CameraView extends Component<{ onCameraReady: () => void }> {
    componentDidMount() {
        this.props.onCameraReady();
    }

    async takePictureAsync() {
        return { uri: 'file:///photo.jpg' };
    }

    render() {
        return null;
    }
}
