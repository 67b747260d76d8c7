<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Barrelmark help</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 18px 18px 48px;
        background: #000;
        color: #f4f4f4;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      h1 {
        margin: 12px 0 4px;
        font-size: 1.45rem;
      }
      h2 {
        margin: 26px 4px 9px;
        color: #9b9b9b;
        font-size: 0.75rem;
        letter-spacing: 0.8px;
        text-transform: uppercase;
      }
      body > p {
        margin: 0;
        color: #9b9b9b;
      }
      section {
        border: 1px solid #252525;
        border-radius: 14px;
        background: #111;
      }
      details + details {
        border-top: 1px solid #252525;
      }
      summary {
        display: flex;
        justify-content: space-between;
        gap: 12px;
        padding: 17px 15px;
        font-weight: 600;
        list-style: none;
        cursor: pointer;
      }
      summary::-webkit-details-marker {
        display: none;
      }
      summary::after {
        content: "+";
        color: #ffaa00;
      }
      details[open] summary::after {
        content: "−";
      }
      details p,
      details ol {
        margin: 0 15px 16px;
      }
      ol {
        padding-left: 22px;
      }
      li + li {
        margin-top: 6px;
      }
      b {
        color: #ffaa00;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <h1>Barrelmark help</h1>
    <p>
      If nothing here helps, open <b>Support</b> in the app and tap
      <b>Report Error</b>. It works offline too.
    </p>

    <h2>Connecting</h2>
    <section>
      <details id="not-found">
        <summary>The receiver is not found</summary>
        <ol>
          <li>
            Check that the receiver has power, and hold the phone within a few
            metres of it.
          </li>
          <li>
            A receiver talks to one phone at a time. Disconnect it on any other
            phone.
          </li>
          <li>
            If the Devices screen says that the scan is stopped, tap
            <b>Scan</b>.
          </li>
          <li>
            Android allows five scan starts in 30 seconds. After more, wait: the
            scan goes on by itself.
          </li>
          <li>Switch the receiver off and on.</li>
        </ol>
      </details>
      <details id="permissions">
        <summary>Bluetooth permission</summary>
        <p>
          Tap <b>Open Settings</b> on the Devices screen, then allow what your
          phone calls it:
        </p>
        <ol>
          <li>iPhone and iPad: <b>Bluetooth</b>.</li>
          <li>
            Android 12 and later: <b>Nearby devices</b>, under Permissions.
          </li>
          <li>
            Android 11 and earlier: <b>Location</b>, with location services
            switched on. Android asks this of every Bluetooth scan. Barrelmark
            never reads your location.
          </li>
        </ol>
      </details>
      <details id="no-response">
        <summary>“Device did not respond”</summary>
        <p>
          The app asked twice and heard nothing for four seconds. The control
          goes back to the last value that the receiver confirmed.
        </p>
        <ol>
          <li>Move closer, clear of video transmitters and metal.</li>
          <li>Make the change again.</li>
          <li>
            If it still fails, tap <b>Disconnect</b> on the Dashboard and
            connect again.
          </li>
        </ol>
      </details>
    </section>

    <h2>Camera and motors</h2>
    <section>
      <details id="check-camera">
        <summary>“Check camera”</summary>
        <p>
          The camera has not said whether it is recording, so the app does not
          guess. <b>It may be rolling.</b>
        </p>
        <ol>
          <li>Look at the camera’s own tally.</li>
          <li>
            Check the run/stop cable, and that the camera has a card with room.
          </li>
          <li>
            In <b>Device Settings</b>, check that the camera type is the right
            make.
          </li>
          <li>Tap <b>Start</b> or <b>Stop</b> under the REC button.</li>
        </ol>
      </details>
      <details id="wrong-way">
        <summary>A motor turns the wrong way</summary>
        <p>
          This happens when the motor sits on the other side of the lens. In
          <b>Device Settings</b>, switch <b>Orientation flipped</b> for that
          motor. Your lens maps stay right.
        </p>
        <p>If the wrong ring turns, check the motor’s <b>Class</b>.</p>
      </details>
      <details id="calibration">
        <summary>“Needs calibration”</summary>
        <p>
          The motor does not know its end stops, so lens readings are hidden. In
          <b>Motor Control</b>, tap <b>Calibrate</b> and keep your hands clear.
          If it fails, check that the gear meshes and that the ring has hard
          stops.
        </p>
      </details>
    </section>

    <h2>Lens maps</h2>
    <section>
      <details id="mapping">
        <summary>Mapping a lens</summary>
        <ol>
          <li>
            Mount the lens, connect to the receiver and calibrate the motor.
          </li>
          <li>
            In <b>Lens Maps</b>, tap <b>New</b>. Enter the maker and name, and
            choose the axis.
          </li>
          <li>
            Turn the knob until an engraved mark meets the witness line.
            <b>Fine</b> moves in small steps.
          </li>
          <li>
            Type the engraved value and tap <b>Add Mark</b>. Do this for each
            mark.
          </li>
          <li>
            Tap <b>Save</b>. A map takes 2 to 64 marks, with values that only
            rise or only fall.
          </li>
        </ol>
        <p>
          Unsaved work waits under <b>Drafts</b>, even if the app was closed.
        </p>
      </details>
      <details id="conflicts">
        <summary>Sync conflicts</summary>
        <p>
          A map reads <b>Conflict</b> when it was changed on this phone and on
          another one. Nothing has been overwritten.
        </p>
        <p>
          Tap the map to see both versions side by side, then keep this phone’s
          or the cloud’s. To keep both, choose <b>Duplicate</b> from the map’s
          menu and save the copy first.
        </p>
      </details>
    </section>
  </body>
</html>
