<figure>
    <img
        src="/images/bus-bunching.png"
        width="1200"
        height="800"
        alt="Two buses nose to tail in front of tall houses"
    />
    <figcaption>The 8:10, closely attended by the 8:20.</figcaption>
</figure>
<p>
    The number 36 is supposed to pass the end of my road every ten minutes. What it does is fail to
    pass for twenty, and then pass twice. The first bus is so full that its windows have steamed up.
    The second, a few yards behind, contains one man reading a newspaper.
</p>
<p>
    For years I took this for incompetence. Then one wet morning, having ample time, I tried to work
    out what the least incompetence was that would explain it. The answer turns out to be none. You
    can have perfect drivers, empty roads and a depot run like an observatory, and the buses will
    still pair off.
</p>
<h2>A very small city</h2>
<p>
    The model needs only one fact, which is that people take time to get on. Passengers drift up to
    a stop at a steady rate, so the longer it has been since the last bus, the more of them there
    are, and the longer the next one has to stand there. Let us say that each minute of gap costs
    six seconds of boarding, and that stops are two minutes apart.
</p>
<pre><code class="language-python"><span class="hljs-keyword">from</span> itertools <span class="hljs-keyword">import</span> pairwise

<span class="hljs-comment"># The third bus leaves a minute late.</span>
times = [<span class="hljs-number">0</span>, <span class="hljs-number">10</span>, <span class="hljs-number">21</span>, <span class="hljs-number">30</span>]

<span class="hljs-keyword">for</span> stop <span class="hljs-keyword">in</span> range(<span class="hljs-number">15</span>):
    gaps = [<span class="hljs-number">10</span>]
    <span class="hljs-keyword">for</span> a, b <span class="hljs-keyword">in</span> pairwise(times):
        gaps.append(b - a)
    <span class="hljs-keyword">for</span> bus, gap <span class="hljs-keyword">in</span> enumerate(gaps):
        times[bus] += <span class="hljs-number">2</span> + <span class="hljs-number">0.1</span> * gap</code></pre>
<p>
    There is no traffic here and nothing random. The only flaw in this whole universe is that one
    driver, once, sets off sixty seconds late. Here is what becomes of him.
</p>
<table>
    <caption>
        Minutes between the late bus and its neighbours
    </caption>
    <thead>
        <tr>
            <th>Stop</th>
            <th>Gap ahead</th>
            <th>Gap behind</th>
        </tr>
    </thead>
    <tbody>
        <tr>
            <td>Depot</td>
            <td>11.0</td>
            <td>9.0</td>
        </tr>
        <tr>
            <td>5</td>
            <td>11.6</td>
            <td>7.7</td>
        </tr>
        <tr>
            <td>10</td>
            <td>12.6</td>
            <td>5.0</td>
        </tr>
        <tr>
            <td>15</td>
            <td>14.2</td>
            <td>0.1</td>
        </tr>
    </tbody>
</table>
<p>
    Being late, he finds a few extra people at each stop, which makes him later. The bus behind
    finds that some of its passengers have already been collected, so it gains, and finds fewer
    still. By the fifteenth stop it is on his bumper. An evenly spaced service is like a pencil
    balanced on its point: a perfectly valid arrangement that you should not expect to see.
</p>
<h2>Things that do not work</h2>
<p>
    The obvious remedy is more buses, and it produces larger bunches. Telling the late driver to
    hurry is no good, because he is not losing time on the road. Letting the empty bus overtake
    merely swaps their roles, and the two go leapfrogging across town like a pair of spaniels.
</p>
<p>
    It is worse than it looks on paper, too. If buses come in pairs every twenty minutes, the
    company can truthfully say that it runs six an hour. But nobody arrives during the ten-second
    gap. Everybody arrives during the long one, and the average wait has doubled from five minutes
    to ten without a single journey being cancelled.
</p>
<h2>One more line</h2>
<p>
    What does work is to forget the timetable and look at the bus in front. Give every driver half a
    minute of slack at each stop, to be stretched if the gap ahead is short and skipped if it is
    long. Add this to the inner loop:
</p>
<pre><code class="language-python">times[bus] += max(<span class="hljs-number">0</span>, <span class="hljs-number">2.5</span> - <span class="hljs-number">0.2</span> * gap)</code></pre>
<p>
    At the fifteenth stop the gaps are now 10.2 and 10.1. The late minute has been shared out and
    forgotten. The price is that every journey is a little slower, and that now and then a bus must
    sit at a stop with its doors open, for no reason that anyone on board can see, while a recorded
    voice talks about regulating the service.
</p>
<p>
    I used to find that announcement enraging. I have since met the same problem in lifts, in retry
    loops and in a fleet of servers that all decided to refresh their caches at once, and the cure
    is always some version of the same thing. Somebody who could go now has to wait a little. A
    system with no slack in it is not efficient; it just has not reached the fifteenth stop.
</p>
