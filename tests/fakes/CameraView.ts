import { Component } from 'react';

/** Stands in for the CameraView of expo-camera. It is ready at once. */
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
